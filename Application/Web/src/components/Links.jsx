import {Link} from 'react-router-dom';
import {formatAddress, formatName} from '../tools/format.js';

export const SpotLink = ({id, address, status}) => (
  <Link to={`/${status === 'pending' ? 'queue' : 'spots'}/${id}`}>{formatAddress(address)}</Link>
);

export const UserLink = ({id, name}) => <Link to={`/users/${id}`}>{formatName(name, id)}</Link>;
