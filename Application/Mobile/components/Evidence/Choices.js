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
      <TrimPlayer trim={plan.trim} size={size} />
      <Section>
        {plan.plateChoices.length > 0 && (
          <ChoiceRow
            title={t('evidence.vehicle')}
            options={plan.plateChoices.map(({id, text}) => ({value: id, label: vehicleName(text)}))}
            value={plan.request.subject.trackId}
            onChange={plan.pickPlate}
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
      <Checklist {...plan.checks} />
    </>
  );
}
