import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/components/SettingsSection';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';
import { describeTimeZone } from '@/domain/timeZones';
import { joinParts } from '@/locales/joinParts';

const MAX_LISTED_NAME_COUNT = 8;

/** The links to everything that belongs to the open farm. */
export function FarmSections() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { farm, rows, boxesById, statuses, symptoms, parameters, systems } = useFarm();
  const isOwner = useIsOwner();

  function listActiveNames(entities: { name: string; archived: boolean }[]): string {
    const allNames = listActive(entities).map(({ name }) => name);
    const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const count = allNames.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('settings.namesAndMore', { names, count }) : names;
  }

  return (
    <>
      <SettingsSection title={t('settings.boxesSection')}>
        <SettingsRow
          icon="view-grid-outline"
          title={t('settings.rows')}
          subtitle={joinParts([
            t('settings.rowCount', { count: rows.length }),
            t('settings.boxCount', { count: boxesById.size }),
          ])}
          onPress={() => navigate('Rows')}
        />
        {isOwner && (
          <SettingsRow
            icon="qrcode"
            title={t('settings.labels')}
            subtitle={t('settings.labelsHelp')}
            onPress={() => navigate('Labels')}
          />
        )}
        <SettingsRow
          icon="tag-multiple-outline"
          title={t('statuses.title')}
          subtitle={listActiveNames(statuses)}
          onPress={() => navigate('Statuses')}
        />
        <SettingsRow
          icon="stethoscope"
          title={t('statuses.symptoms.title')}
          subtitle={t('settings.symptomCount', { count: symptoms.length })}
          onPress={() => navigate('Symptoms')}
        />
        <SettingsRow
          icon="medical-bag"
          title={t('settings.openIssues')}
          subtitle={t('settings.openIssuesHelp')}
          onPress={() => navigate('OpenIssues')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.waterSection')}>
        <SettingsRow
          icon="test-tube"
          title={t('settings.parameters')}
          subtitle={listActiveNames(parameters)}
          onPress={() => navigate('Parameters')}
        />
        <SettingsRow
          icon="waves"
          title={t('settings.waterSystems')}
          subtitle={listActiveNames(systems)}
          onPress={() => navigate('WaterSystems')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.farmSection')}>
        <SettingsRow
          icon="account-group-outline"
          title={t('members.title')}
          subtitle={t(`settings.membersHelp.${farm.role}`)}
          onPress={() => navigate('Members')}
        />
        <SettingsRow
          icon="warehouse"
          title={t('farms.settingsTitle')}
          subtitle={`${farm.name} · ${describeTimeZone(farm.timezone)}`}
          onPress={() => navigate('FarmSettings')}
        />
      </SettingsSection>
    </>
  );
}
