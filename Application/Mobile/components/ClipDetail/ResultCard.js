import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../constants/theme';
import {formatMoment} from '../../tools/format';
import {isViolation, verdictOf} from '../../tools/violations/recognition';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Button from '../Common/Button';
import Card from '../Common/Card';
import FileImage from '../Common/FileImage';
import Icon from '../Common/Icon';
import {CompactText} from '../Common/textSize';
import Touchable from '../Common/Touchable';
import {vehicleName} from './vehicleName';

const LOOKS = {
  lane: {icon: 'road', tone: 'danger'},
  redLight: {icon: 'traffic-light', tone: 'danger'},
  other: {icon: 'triangle-exclamation', tone: 'warning'},
  none: {icon: 'circle-check', tone: 'success'},
  unsure: {icon: 'circle-question', tone: 'neutral'},
};

export default function ResultCard({clip, result, onReplay, onSave, onEvidence, ...card}) {
  const {t} = useTranslation();
  const verdict = verdictOf(result);
  const {icon, tone} = LOOKS[verdict];
  const moment = formatMoment(result.sec - clip.startSec);
  return (
    <Card role="article" {...card}>
      <View style={styles.head}>
        <View style={[styles.disc, {backgroundColor: tones[tone].ground}]}>
          <Icon name={icon} color={tones[tone].color} />
        </View>
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {t(`clip.kind.${verdict}`)}
          </AppText>
          <AppText variant="caption">{vehicleName(result.plateText)}</AppText>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge tone="warning" icon="circle-info" label={t('clip.result.reference')} />
        <Badge label={t('clip.result.score', {score: Math.round(100 * result.score)})} />
      </View>
      <Touchable aria-label={t('clip.result.replay', {moment})} onPress={onReplay}>
        <FileImage uri={result.stillUri} contentFit="contain" style={styles.still} />
        <CompactText>
          <Badge tone="accent" icon="play" label={moment} style={styles.moment} />
        </CompactText>
      </Touchable>
      <AppText>{t(`clip.reason.${result.reason}`)}</AppText>
      <AppText variant="caption">{t(`clip.guidance.${result.kind}`)}</AppText>
      {isViolation(result) && (
        <View style={styles.actions}>
          {!clip.isViolation && (
            <Button
              variant="secondary"
              icon="flag"
              title={t('clip.result.save')}
              onPress={onSave}
              style={styles.action}
            />
          )}
          <Button
            variant="secondary"
            icon="file-shield"
            title={t('clip.result.evidence')}
            onPress={onEvidence}
            style={styles.action}
          />
        </View>
      )}
      <AppText variant="caption" style={styles.statement}>
        {t('clip.statement')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  disc: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  words: {flex: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  still: {aspectRatio: 16 / 9, backgroundColor: colors.black, borderRadius: radius.md},
  moment: {left: space.sm, position: 'absolute', top: space.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
  statement: {borderTopColor: colors.border, borderTopWidth: 1, paddingTop: space.md},
});
