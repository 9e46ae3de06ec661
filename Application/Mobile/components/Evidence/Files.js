import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {attempt} from '../../tools/library/clipActions';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Section from '../Common/Section';
import FileRow from './FileRow';

/** The finished files and their summary. */
export default function Files({evidence: {files, summary, maxBytes}}) {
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
          <FileRow key={file.name} file={file} title={titleOf(file)} maxBytes={maxBytes} />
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
  summary: {gap: space.md, paddingVertical: space.lg},
});
