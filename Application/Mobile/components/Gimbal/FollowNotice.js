import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Badge from '../Common/Badge';
import Notice from '../Common/Live/Notice';

function hintOf({following, isLost, picture}) {
  if (!picture) return {name: 'starting', icon: 'hourglass-half'};
  if (following && isLost) return {name: 'lost', icon: 'eye-slash', tone: 'warning'};
  if (following) return {name: 'following', icon: 'crosshairs', tone: 'success'};
  if (picture.boxes.length > (isLost ? 0 : 1)) return {name: 'choose', icon: 'hand-pointer'};
  return isLost ? {name: 'none', icon: 'eye-slash'} : {name: 'ready', icon: 'crosshairs'};
}

/** What stands in the way of following, or else how it is going. */
export default function FollowNotice({follow, pace, aside}) {
  const {t} = useTranslation();
  const {link} = follow;
  if (link !== 'connected') {
    const isSearching = link === 'searching';
    return (
      <Notice
        tone={isSearching ? 'accent' : 'danger'}
        icon={isSearching ? 'magnifying-glass' : 'link-slash'}
        text={t(`gimbal.linkText.${link}`)}
        action={!isSearching && {title: t('common.retry'), onPress: follow.search}}
      />
    );
  }
  if (!['starting', 'live'].includes(pace)) {
    return <Notice tone="danger" text={t(`gimbal.fault.${pace}`)} />;
  }
  const {name, ...look} = hintOf(follow);
  return <Badge label={t(`gimbal.hint.${name}`)} {...look} style={!aside && styles.badge} />;
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
});
