import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router-dom';
import {useApi} from '../api/hooks.js';
import Banner from '../components/Banner.jsx';
import Loaded from '../components/Loaded.jsx';
import PageHeading from '../components/PageHeading.jsx';
import RecentDecisions from '../components/RecentDecisions.jsx';
import {formatAddress, formatReason} from '../tools/format.js';
import Missing from './Missing.jsx';
import Author from './Review/Author.jsx';
import Decisions from './Review/Decisions.jsx';
import Details from './Review/Details.jsx';
import Eligibility from './Review/Eligibility.jsx';
import Photos from './Review/Photos.jsx';
import Place from './Review/Place.jsx';
import QueueSteps from './Review/QueueSteps.jsx';
import './Review.css';

// An approval names the revision on screen, so that must not change behind the moderator's back.
const AS_OPENED = {revalidateOnFocus: false, revalidateOnReconnect: false};

export default function Review() {
  const {t} = useTranslation();
  const {id} = useParams();
  const request = useApi(`/spots/${encodeURIComponent(id)}`, undefined, AS_OPENED);
  const openReports = useApi('/reports', {spotId: id}).data?.total;

  return (
    <Loaded request={request} missing={<Missing kind="spot" to="/queue" />}>
      {({spot, check, author, nearby, queue}) => (
        <Fragment key={spot.id}>
          <PageHeading
            kicker={t(`review.kickers.${spot.status}`)}
            title={formatAddress(spot.addressText)}>
            {openReports > 0 && (
              <Link className="button" to={`/reports?spotId=${spot.id}`}>
                {t('review.openReports', {count: openReports})}
              </Link>
            )}
            {spot.status === 'pending' && <QueueSteps queue={queue} />}
            <Decisions spot={spot} author={author} queue={queue} />
          </PageHeading>
          {spot.rejectReason && (
            <Banner tone="warning">
              {t('review.reason', {reason: formatReason(spot.rejectReason)})}
            </Banner>
          )}
          <div className="columns">
            <div className="stack">
              <Photos photos={spot.photos} check={check} />
              <Details spot={spot} />
            </div>
            <div className="stack">
              <Eligibility spot={spot} check={check} />
              <Place spot={spot} nearby={nearby} />
              <Author author={author} />
            </div>
          </div>
          <RecentDecisions filter={{spotId: spot.id}} without="spot" />
        </Fragment>
      )}
    </Loaded>
  );
}
