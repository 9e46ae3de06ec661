import {SpotLink} from './Links.jsx';
import './SpotSummary.css';

export default function SpotSummary({spot}) {
  return (
    <div className="spot-summary">
      <img src={spot.photos[0]?.thumbUrl} alt="" loading="lazy" />
      <div>
        <strong>
          <SpotLink id={spot.id} address={spot.addressText} status={spot.status} />
        </strong>
        <p className="caption">{spot.description}</p>
      </div>
    </div>
  );
}
