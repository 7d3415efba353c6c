import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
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

import { RegionRow } from './region-row';
import { useDownloadCommand } from './use-download-command';

interface RegionAction {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger';
}

/** A region's row with the actions that apply to its status. Delete asks for confirmation. */
export function RegionPanel({ regionId, isLink }: { regionId: string; isLink: boolean }) {
  const messages = { ...useMessages(commonMessages), ...useMessages(downloadMessages) };
  const { formatByteSize } = useFormatter();
  const name = getRegionName(regionId, useAtomValue(languageAtom));
  const { status, storage, isUnavailable, canUpdate } = useRegionOverview(regionId);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const heldBytes = status?.kind === 'needsConsent' ? status.sizeBytes : 0;

  function deleteRegion(): void {
    setIsConfirmingDeletion(false);
    trackCommand(manager.deleteRegion(regionId));
  }

  const cancelDownload = () => trackCommand(manager.cancelDownload(regionId));

  const statusActions: (RegionAction & { isShown: boolean })[] = [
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
      isShown: storage !== null && status?.kind !== 'ready',
      label: messages.cancel,
      onPress: cancelDownload,
    },
  ];
  const confirmationActions: RegionAction[] = [
    { label: messages.keep, onPress: () => setIsConfirmingDeletion(false) },
    { label: messages.delete, variant: 'danger', onPress: deleteRegion },
  ];
  const shownActions = isConfirmingDeletion
    ? confirmationActions
    : statusActions.filter((action) => action.isShown);

  // Stored data can be deleted in any status: on a full disk, the download can never become ready.
  const rowButton = storage ? (
    <IconButton
      icon="delete-outline"
      label={`${messages.delete}, ${name}`}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  ) : (
    <IconButton icon="close" label={`${messages.cancel}, ${name}`} onPress={cancelDownload} />
  );

  return (
    <View style={styles.panel}>
      <RegionRow
        regionId={regionId}
        isLink={isLink}
        button={status && !isConfirmingDeletion && rowButton}
      />
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      {isConfirmingDeletion && (
        <Notice icon="delete" text={messages.confirmDeletion(isolateText(name))} />
      )}
      {shownActions.length > 0 && (
        <View style={styles.buttons}>
          {shownActions.map(({ label, onPress, variant }) => (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
