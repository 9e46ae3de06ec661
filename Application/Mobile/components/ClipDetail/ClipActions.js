import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/theme';
import {confirmDelete, setProtected} from '../../tools/library/clipActions';
import {useServices} from '../../tools/ServicesContext';
import Row from '../Common/Row';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';

export default function ClipActions({clip, recording, onSave, onEvidence}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const words = name => ({
    title: t(`clip.actions.${name}`),
    subtitle: t(`clip.actions.${name}Hint`),
  });
  return (
    <Section title={t('clip.actions.title')}>
      {!clip.isViolation && <Row icon="flag" {...words('save')} onPress={onSave} />}
      <Row icon="file-shield" {...words('evidence')} onPress={onEvidence} />
      <Row
        icon="eye-slash"
        {...words('blur')}
        onPress={() => navigation.navigate('Blur', {find: ['plates', 'faces'], clipId: clip.id})}
      />
      {clip.isViolation ? (
        <Row icon="lock" {...words('protected')} />
      ) : (
        <SwitchRow
          icon="lock"
          {...words('protect')}
          value={recording.protected}
          onChange={isKept => setProtected([clip], isKept)}
        />
      )}
      <Row
        icon="trash"
        color={colors.danger}
        title={t('common.delete')}
        onPress={() => confirmDelete(services, [clip])}
      />
    </Section>
  );
}
