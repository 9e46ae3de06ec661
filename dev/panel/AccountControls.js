import {useAccount, useBilling} from '../accountControls';
import {Choice, Group, Toggle} from './fields';

const NAMES = {Alex: 'Alex', Sam: 'Sam', 李明: '李明'};
const CONSENTS = {
  approve: 'Approved',
  cancel: 'Cancelled',
  forged: 'Refused by the server',
  unreachable: 'Provider down',
};
const RESULTS = {
  success: 'Success',
  cancelled: 'Cancelled',
  pending: 'Pending',
  failure: 'Failure',
  expired: 'Expired',
};
const PLANS = {none: 'None', month: 'Monthly', quarter: 'Quarterly', year: 'Yearly'};
const STANDINGS = {
  renewing: 'Renewing',
  ending: 'Renewal off',
  pending: 'Awaiting payment',
  expired: 'Expired',
  elsewhere: 'Needs restoring',
};
const DOWNLOADS = {free: 'Free', paid: 'Paid', sandbox: 'Sandbox', forged: 'Forged'};

export default function AccountControls() {
  return (
    <>
      <Group title="Sign-in">
        <Choice store={useAccount} name="name" label="Test user" options={NAMES} />
        <Choice store={useAccount} name="consent" label="Next sign-in" options={CONSENTS} />
        <Toggle store={useAccount} name="wechat" label="WeChat installed" />
      </Group>
      <Group title="Store">
        <Choice store={useBilling} name="result" label="Next purchase" options={RESULTS} />
        <Choice store={useBilling} name="subscription" label="Subscription" options={PLANS} />
        <Choice store={useBilling} name="standing" label="Its state" options={STANDINGS} />
        <Choice store={useBilling} name="download" label="First download" options={DOWNLOADS} />
      </Group>
    </>
  );
}
