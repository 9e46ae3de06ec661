import ClipDetail from '../../ClipDetail';

export default {screens: {ClipDetail}};
