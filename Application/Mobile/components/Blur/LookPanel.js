import {MASK_STYLES, MAX_STRENGTH, MIN_STRENGTH} from '@kerbsight/engine/media/maskDefaults.js';
import {useTranslation} from 'react-i18next';
import AppText from '../Common/AppText';
import Pills from '../Common/Pills';
import SliderField from '../Common/SliderField';

const ICONS = {blur: 'droplet', mosaic: 'chess-board', solid: 'square'};

export default function LookPanel({review: {look, setLook}}) {
  const {t} = useTranslation();
  return (
    <>
      <Pills
        label={t('blur.panel.look')}
        options={MASK_STYLES.map(value => ({
          value,
          icon: ICONS[value],
          label: t(`blur.style.${value}`),
        }))}
        value={look.style}
        onChange={style => setLook({...look, style})}
      />
      {look.style !== 'solid' && (
        <SliderField
          label={t('blur.strength')}
          min={MIN_STRENGTH}
          max={MAX_STRENGTH}
          value={look.strength}
          onChange={strength => setLook({...look, strength})}
        />
      )}
      <AppText variant="caption">{t('blur.lookHint')}</AppText>
    </>
  );
}
