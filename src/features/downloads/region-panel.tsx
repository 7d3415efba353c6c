import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { SPACING } from '@/components/theme/tokens';
import { getRegionName } from '@/domain/regions/region-table';
import { isolateText } from '@/i18n/bidi';
import { commonMessages } from '@/i18n/messages/common';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { useRegionOverview } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { type RegionAction, RegionButtons } from './region-buttons';
import { RegionRow } from './region-row';
import { useDownloadCommand } from './use-download-command';

/** A region's row with the actions that apply to its status. Delete asks for confirmation. */
export function RegionPanel({ regionId, isLink }: { regionId: string; isLink: boolean }) {
  const messages = { ...useMessages(commonMessages), ...useMessages(downloadMessages) };
  const { formatByteSize } = useFormatter();
  const name = getRegionName(regionId, useAtomValue(languageAtom));
  const { status, storage, isUnavailable, canUpdate } = useRegionOverview(regionId);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Also for a halted download: on a full disk, it can never become ready.
  const canDelete = storage !== null && status !== null && !('progressPercent' in status);
  const heldBytes = status?.kind === 'needsConsent' ? status.sizeBytes : 0;
  const question = messages.confirmDeletion(isolateText(name));

  function requestConfirmation(): void {
    setIsConfirmingDeletion(true);
    AccessibilityInfo.announceForAccessibility(question);
  }

  function deleteRegion(): void {
    setIsConfirmingDeletion(false);
    trackCommand(manager.deleteRegion(regionId));
  }

  const cancelDownload = () => trackCommand(manager.cancelDownload(regionId));

  // The question replaces the row, because under the last row it would be off the screen.
  if (isConfirmingDeletion) {
    return (
      <View style={[styles.panel, styles.confirmation]}>
        <AppText>{question}</AppText>
        <RegionButtons
          regionName={name}
          actions={[
            { label: messages.delete, variant: 'danger', onPress: deleteRegion },
            // Keep is last, so a double tap on the row's button cannot delete.
            { label: messages.keep, onPress: () => setIsConfirmingDeletion(false) },
          ]}
        />
      </View>
    );
  }

  const actions: (RegionAction & { isShown: boolean })[] = [
    {
      isShown: !status && !isUnavailable,
      label: messages.download,
      variant: 'primary',
      onPress: () => trackCommand(manager.downloadRegion(regionId)),
    },
    {
      isShown: heldBytes > 0,
      label: messages.useMobileData(formatByteSize(heldBytes)),
      onPress: () => manager.approveMeteredDownload([regionId]),
    },
    { isShown: status?.kind === 'failed', label: messages.retry, onPress: manager.retryDownloads },
    {
      isShown: canUpdate,
      label: messages.update,
      onPress: () => trackCommand(manager.updateRegion(regionId)),
    },
    {
      isShown: canDelete && status.kind !== 'ready',
      label: messages.cancel,
      onPress: cancelDownload,
    },
  ];
  const rowButton = canDelete ? (
    <IconButton
      icon="delete-outline"
      label={`${messages.delete}, ${name}`}
      onPress={requestConfirmation}
    />
  ) : (
    <IconButton icon="close" label={`${messages.cancel}, ${name}`} onPress={cancelDownload} />
  );

  return (
    <View style={styles.panel}>
      <RegionRow regionId={regionId} isLink={isLink} button={status && rowButton} />
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      <RegionButtons regionName={name} actions={actions.filter((action) => action.isShown)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  confirmation: { paddingTop: SPACING.sm },
});
