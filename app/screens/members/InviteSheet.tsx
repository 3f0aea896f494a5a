import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { MAX_HEADER_FONT_SCALE, radius, spacing } from '@/components/theme';
import { useMemberWrites } from '@/context/api/useMembers';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useFormatter } from '@/context/useFormatter';
import type { Invite } from '@/types/api';

type Props = { invite: Invite; onClose(): void };

export function InviteSheet({ invite: { code, expiresAt }, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices().device;
  const farmName = useFarm().farm.name;
  const { formatDateTime } = useFormatter();
  const { revokeInvite } = useMemberWrites();
  const { runAction } = useAction();
  const { runConfirmedAction } = useConfirmedAction();

  function confirmRevocation() {
    runConfirmedAction({
      title: t('members.revokeTitle', { code }),
      message: t('members.revokeMessage'),
      confirmLabel: t('members.revoke'),
      action: () => revokeInvite(code).then(onClose),
      successMessage: t('members.revoked'),
    });
  }

  return (
    <ActionSheet
      isOpen
      title={t('members.inviteTitle')}
      subtitle={t('members.inviteSubtitle')}
      onClose={onClose}
    >
      <View style={styles.codePanel}>
        <AppText
          selectable
          variant="value"
          color="heading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="caption" align="center">
          {t('members.validUntil', { time: formatDateTime(expiresAt) })}
        </AppText>
      </View>
      <AppText color="textSecondary">{t('members.inviteHelp')}</AppText>
      <ButtonRow>
        <ActionButton
          variant="dangerTinted"
          label={t('members.revoke')}
          onPress={confirmRevocation}
        />
        <ActionButton
          icon="share-variant-outline"
          label={t('members.shareCode')}
          onPress={() =>
            runAction(() => sharing.shareText(t('members.shareMessage', { farmName, code })))
          }
        />
      </ButtonRow>
    </ActionSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  codePanel: {
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 4 },
}));
