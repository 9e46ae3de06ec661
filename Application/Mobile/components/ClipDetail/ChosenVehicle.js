import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMoment} from '../../tools/format';
import {verdictOf} from '../../tools/violations/recognition';
import Banner from '../Common/Banner';
import PlateDialog from './PlateDialog';
import {vehicleName} from './vehicleName';

export default function ChosenVehicle({clip, vehicle: {text, spans}, result, onCorrect}) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Banner
        icon="car-rear"
        title={vehicleName(text)}
        text={
          result
            ? t(`clip.kind.${verdictOf(result)}`)
            : t('clip.vehicle.inView', {
                from: formatMoment(spans[0].fromSec - clip.startSec),
                to: formatMoment(spans.at(-1).toSec - clip.startSec),
              })
        }
        action={{
          icon: 'pen',
          title: t(text ? 'clip.plate.correct' : 'clip.plate.add'),
          onPress: () => setEditing(true),
        }}
      />
      {editing && <PlateDialog text={text} onSave={onCorrect} onClose={() => setEditing(false)} />}
    </>
  );
}
