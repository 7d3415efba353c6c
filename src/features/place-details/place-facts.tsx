import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { computeBearingDeg, computeDistanceM } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import type { ScenePlace } from '@/domain/scene/scene';
import { computeMinLabelDistanceM } from '@/domain/scene/scene-request';
import { placeDetailsMessages } from '@/i18n/messages/place-details';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { viewpointAtom } from '@/state/viewpoint';

import { PlaceNote } from './place-note';

interface PlaceFactsProps {
  place: Place;
  /** Null until the terrain has been read. */
  scenePlace: ScenePlace | null;
}

/** Where `place` lies from the viewer, and whether it can be seen. */
export function PlaceFacts({ place, scenePlace }: PlaceFactsProps) {
  const messages = useMessages(placeDetailsMessages);
  const { formatBearing, formatDistance, formatLength } = useFormatter();
  const colors = useColors();
  const viewpoint = useAtomValue(viewpointAtom);

  if (!viewpoint) {
    return <PlaceNote icon="crosshairs-question" text={messages.noPosition} />;
  }

  const distanceM = scenePlace?.anchor.distanceM ?? computeDistanceM(viewpoint, place);
  const bearingDeg = scenePlace?.anchor.bearingDeg ?? computeBearingDeg(viewpoint, place);
  const hasDirection = distanceM >= computeMinLabelDistanceM(viewpoint);
  const visibility = scenePlace?.visibility;
  return (
    <>
      <View
        style={[styles.facts, { borderTopColor: colors.text, borderBottomColor: colors.border }]}
      >
        <Fact label={messages.distance} value={formatDistance(distanceM)} />
        {hasDirection && <Fact label={messages.bearing} value={formatBearing(bearingDeg)} />}
        {scenePlace && !scenePlace.isElevationAssumed && (
          <Fact label={messages.elevation} value={formatLength(scenePlace.anchor.elevationM)} />
        )}
      </View>
      {visibility === 'hidden' && <PlaceNote icon="eye-off" text={messages.hidden} />}
      {visibility === 'unknown' && <PlaceNote icon="help-box" text={messages.terrainMissing} />}
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    borderTopWidth: 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingVertical: SPACING.sm,
  },
  fact: { flexGrow: 1 },
});
