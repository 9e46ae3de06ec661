import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import {formatBytes} from '../../tools/format';
import {attempt} from '../../tools/library/clipActions';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import FileImage from '../Common/FileImage';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import Section from '../Common/Section';

const VIDEO_ICONS = {original: 'film', stamped: 'clock'};

function FileRow({file, title}) {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const icon = VIDEO_ICONS[file.role];
  return (
    <View style={styles.row}>
      <View style={styles.preview}>
        {icon ? (
          <Icon name={icon} color={colors.accent} />
        ) : (
          <FileImage uri={file.uri} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" numeric>
          {[formatBytes(file.bytes), icon && t(`evidence.file.${file.role}Hint`)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <IconButton
        icon="share-nodes"
        label={t('evidence.shareOne', {title})}
        onPress={() => attempt(() => sharing.share(file.uri))}
      />
    </View>
  );
}

/** The finished files, each with its own share button, and the summary. */
export default function Files({evidence: {files, summary}}) {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const titleOf = file => {
    const alike = files.filter(({role}) => role === file.role);
    return (
      t(`evidence.file.${file.role}`) + (alike.length > 1 ? ` ${alike.indexOf(file) + 1}` : '')
    );
  };
  const copy = async () =>
    (await attempt(() => sharing.copyText(summary))) && notify(t('evidence.copied'));
  return (
    <>
      <Section title={t('evidence.files')}>
        {files.map(file => (
          <FileRow key={file.name} file={file} title={titleOf(file)} />
        ))}
      </Section>
      <Section title={t('evidence.summary.title')} note={t('evidence.next')}>
        <View style={styles.summary}>
          <Button variant="secondary" icon="copy" title={t('evidence.copy')} onPress={copy} />
          <AppText variant="caption" selectable>
            {summary}
          </AppText>
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: space.md, paddingVertical: space.sm},
  preview: {
    alignItems: 'center',
    aspectRatio: 16 / 9,
    backgroundColor: colors.raised,
    borderRadius: radius.sm,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 76,
  },
  words: {flex: 1, gap: 2},
  summary: {gap: space.md, paddingVertical: space.lg},
});
