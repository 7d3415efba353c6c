import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { SPACING } from '@/components/theme/tokens';
import { isolateText } from '@/i18n/bidi';
import { commonMessages } from '@/i18n/messages/common';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';

import { useDownloadCommand } from './use-download-command';
import { useRegionSummary } from './use-region-summary';

interface RegionAction {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger';
}

interface RegionControlsProps {
  regionId: string;
  canDelete: boolean;
}

/** The buttons that apply to a region's status. Delete asks for confirmation. */
export function RegionControls({ regionId, canDelete }: RegionControlsProps) {
  const messages = { ...useMessages(commonMessages), ...useMessages(downloadMessages) };
  const { formatByteSize } = useFormatter();
  const { name, region, status, canDownload, canUpdate } = useRegionSummary(regionId);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deleteRegion(): void {
    setIsConfirmingDeletion(false);
    trackCommand(manager.deleteRegion(regionId));
  }

  function listActions(): (RegionAction | false)[] {
    if (isConfirmingDeletion) {
      return [
        { label: messages.keep, onPress: () => setIsConfirmingDeletion(false) },
        { label: messages.delete, variant: 'danger', onPress: deleteRegion },
      ];
    }
    return [
      canDownload && {
        label: messages.download,
        variant: 'primary',
        onPress: () => trackCommand(manager.downloadRegion(regionId)),
      },
      status?.kind === 'needsConsent' && {
        label: messages.useMobileData(formatByteSize(status.sizeBytes)),
        onPress: () => manager.approveMeteredDownload(status.regionIds),
      },
      status?.kind === 'failed' && { label: messages.retry, onPress: manager.retryDownloads },
      canUpdate && {
        label: messages.update,
        onPress: () => trackCommand(manager.updateRegion(regionId)),
      },
      status !== undefined &&
        status.kind !== 'ready' && {
          label: messages.cancel,
          onPress: () => trackCommand(manager.cancelDownload(regionId)),
        },
      canDelete &&
        !!region?.pack && {
          label: messages.delete,
          variant: 'danger',
          onPress: () => setIsConfirmingDeletion(true),
        },
    ];
  }

  const actions = listActions().filter((action) => action !== false);
  if (actions.length === 0 && !hasCommandFailed) {
    return null;
  }
  return (
    <View style={styles.controls}>
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      {isConfirmingDeletion && (
        <Notice icon="delete" text={messages.confirmDeletion(isolateText(name))} />
      )}
      <View style={styles.buttons}>
        {actions.map(({ label, onPress, variant }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label}, ${name}`}
            variant={variant ?? 'secondary'}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
