import {displayPlate} from '@kerbsight/engine/detection/plateGrammar.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space, tones} from '../../constants/theme';
import {scanning} from '../../tools/library/chores';
import {describeClip} from '../../tools/library/describeClip';
import AppText from './AppText';
import Badge from './Badge';
import ClipThumbnail from './ClipThumbnail';
import {useLargeText} from './textSize';

function usePlateStatus({id, plateCount}) {
  const {t} = useTranslation();
  const percent = scanning.use(({activeId, fraction}) =>
    activeId === id ? Math.floor(100 * fraction) : null,
  );
  const hasFailed = scanning.use(({failed}) => id in failed);
  if (plateCount > 0) return t('videos.plates.count', {count: plateCount});
  if (plateCount === 0) return t('videos.plates.none');
  if (percent !== null) return t('videos.plates.scanning', {percent});
  return t(hasFailed ? 'videos.plates.failed' : 'videos.plates.waiting');
}

/** The one thing most worth knowing about a clip. */
function badgeOf(clip, recording) {
  const marked = kind =>
    recording.protected && recording.markers?.some(marker => marker.kind === kind);
  if (clip.isViolation) return {text: 'videos.filter.flagged', icon: 'flag', tone: 'warning'};
  if (marked('impact')) return {text: 'videos.marker.impact', icon: 'lock', tone: 'danger'};
  if (marked('moment')) return {text: 'videos.marker.moment', icon: 'lock', tone: 'accent'};
  if (recording.protected) return {text: 'videos.filter.protected', icon: 'lock', tone: 'accent'};
  return recording.recovered && {text: 'videos.recoveredBadge', icon: 'life-ring', tone: 'success'};
}

/** The content of a clip's row: thumbnail, date, duration and plates. `plate` replaces the count. */
export default function ClipSummary({clip, recording, plate = clip.plateText}) {
  const {t} = useTranslation();
  const {title, subtitle, duration} = describeClip(clip, recording);
  const plateStatus = usePlateStatus(recording);
  const badge = badgeOf(clip, recording);
  const stacked = useLargeText();
  return (
    <View style={[styles.summary, !stacked && styles.across]}>
      <ClipThumbnail clip={clip} duration={duration} style={stacked && styles.large} />
      <View style={!stacked && styles.words}>
        <AppText variant="label" numeric numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="caption">{subtitle}</AppText>
        <AppText variant="caption" color={plate ? tones.accent.color : undefined} numeric>
          {plate ? displayPlate(plate) : plateStatus}
        </AppText>
        {badge && (
          <Badge label={t(badge.text)} icon={badge.icon} tone={badge.tone} style={styles.badge} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {columnGap: space.md, flex: 1, rowGap: space.sm},
  across: {alignItems: 'center', flexDirection: 'row'},
  large: {width: '100%'},
  words: {flex: 1},
  badge: {marginTop: space.xs},
});
