import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SquareButton } from '@/components/SquareButton';
import { useIsOwner } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';

type Props<Entity> = {
  entities: Entity[];
  getSubtitle: (entity: Entity) => string;
  canArchive?: boolean;
  onPress?: (entity: Entity) => void;
  /** Receives the entity with its new `archived` value. */
  onSave: (entity: Entity) => Promise<unknown>;
};

/** Lists active entities, then archived ones. The owner can archive and restore them. */
export function ArchivableList<Entity extends { id: string; name: string; archived: boolean }>({
  entities,
  getSubtitle,
  canArchive = true,
  onPress,
  onSave,
}: Props<Entity>) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const archiving = useConfirmedAction();
  const restoring = useAction();
  const isRunning = archiving.isRunning || restoring.isRunning;
  const { showSuccess } = useFeedback();
  const archivedEntities = entities.filter((entity) => entity.archived);

  function confirmArchiving(entity: Entity) {
    archiving.runConfirmedAction({
      title: t('parameters.archiveTitle', { name: entity.name }),
      message: t('parameters.archiveMessage'),
      confirmLabel: t('common.archive'),
      isDestructive: false,
      action: () => onSave({ ...entity, archived: true }),
      successMessage: t('parameters.archived', { name: entity.name }),
    });
  }

  async function restoreEntity(entity: Entity) {
    await onSave({ ...entity, archived: false });
    showSuccess(t('parameters.restored', { name: entity.name }));
  }

  function renderAction(entity: Entity) {
    if (entity.archived) {
      return (
        <ActionButton
          variant="link"
          isCompact
          label={t('common.restore')}
          aria-label={t('parameters.restoreLabel', { name: entity.name })}
          disabled={isRunning}
          onPress={() => restoring.runAction(() => restoreEntity(entity))}
        />
      );
    }
    if (!canArchive) return undefined;
    return (
      <SquareButton
        variant="plain"
        icon="archive-arrow-down-outline"
        label={t('parameters.archiveLabel', { name: entity.name })}
        disabled={isRunning}
        onPress={() => confirmArchiving(entity)}
      />
    );
  }

  function renderRow(entity: Entity) {
    return (
      <ListRow
        key={entity.id}
        variant="card"
        title={entity.name}
        titleColor={entity.archived ? 'textSecondary' : undefined}
        subtitle={getSubtitle(entity)}
        onPress={onPress && (() => onPress(entity))}
        trailing={isOwner && onPress && <AppIcon name="pencil-outline" />}
        hasChevron={!isOwner && !!onPress}
        actions={isOwner ? renderAction(entity) : undefined}
      />
    );
  }

  return (
    <>
      {listActive(entities).map(renderRow)}
      {archivedEntities.length > 0 && <SectionHeader title={t('common.archived')} />}
      {archivedEntities.map(renderRow)}
    </>
  );
}
