import SignIn from '../../SignIn';

export default {screens: {SignIn}};
