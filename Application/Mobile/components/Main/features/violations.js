import ClipDetail from '../../ClipDetail';
import Evidence from '../../Evidence';
import ViolationClip from '../../ViolationClip';

export default {screens: {ClipDetail, ViolationClip, Evidence}};
