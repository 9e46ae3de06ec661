import {startAccount} from '../../../tools/account/startAccount';
import DeleteAccount from '../../DeleteAccount';
import Legal from '../../Legal';
import ManageAccount from '../../ManageAccount';
import Me from '../../Me';
import Profile from '../../Profile';
import SignIn from '../../SignIn';
import Vip from '../../Vip';

export default {
  tabs: {Me},
  screens: {SignIn, Profile, ManageAccount, DeleteAccount, Vip, Legal},
  start: startAccount,
};
