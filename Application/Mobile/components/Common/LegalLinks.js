import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import Button from './Button';

/** The links to the user terms and the privacy policy, side by side. */
export default function LegalLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {['terms', 'privacy'].map(document => (
        <Button
          key={document}
          variant="plain"
          title={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', {document})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -space.sm,
  },
});
