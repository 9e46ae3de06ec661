import {useTranslation} from 'react-i18next';
import {formatAge} from '../../tools/format';
import {confirmedAt} from '../../tools/parking/spotCache';
import Badge from '../Common/Badge';

export default function CachedLabel({spot, style}) {
  const {t} = useTranslation();
  const label = t('parking.cached', {age: formatAge(confirmedAt(spot))});
  return <Badge tone="warning" icon="clock-rotate-left" label={label} style={style} />;
}
