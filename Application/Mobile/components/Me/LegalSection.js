import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../Common/Row';
import Section from '../Common/Section';

const ICONS = {terms: 'file-lines', privacy: 'shield-halved'};

export default function LegalSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section>
      {Object.entries(ICONS).map(([document, icon]) => (
        <Row
          key={document}
          icon={icon}
          title={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', {document})}
        />
      ))}
    </Section>
  );
}
