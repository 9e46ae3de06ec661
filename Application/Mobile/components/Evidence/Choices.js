import {useTranslation} from 'react-i18next';
import TrimPlayer from '../ClipDetail/TrimPlayer';
import {vehicleName} from '../ClipDetail/vehicleName';
import ChoiceRow from '../Common/ChoiceRow';
import Section from '../Common/Section';
import Checklist from './Checklist';

const SIZES = [10, 30, 50].map(value => ({value, label: `${value} MB`}));

export default function Choices({plan, size}) {
  const {t} = useTranslation();
  return (
    <>
      <TrimPlayer trim={plan.trim} subject={plan.subject} size={size} />
      <Section>
        {plan.vehicleChoices.length > 0 && (
          <ChoiceRow
            title={t('evidence.vehicle')}
            options={plan.vehicleChoices.map(({id, text}) => ({
              value: id,
              label: vehicleName(text),
            }))}
            value={plan.vehicle?.id}
            onChange={plan.pickVehicle}
          />
        )}
        <ChoiceRow
          title={t('evidence.size')}
          subtitle={t('evidence.sizeHint')}
          options={SIZES}
          value={plan.megabytes}
          onChange={plan.setMegabytes}
        />
      </Section>
      {plan.outline && <Checklist outline={plan.outline} subject={plan.subject} />}
    </>
  );
}
