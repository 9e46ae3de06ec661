export const SPOT_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'hidden', 'withdrawn'];

/** Reasons that the app translates. Any other reason is a moderator's own words. */
export const REJECT_REASONS = [
  'notFree',
  'duplicate',
  'unclearPhotos',
  'wrongLocation',
  'privateInformation',
  'inappropriate',
  'authorBanned',
];

export const TEXT_LIMITS = {addressText: 200, description: 1000, freeConditions: 300, report: 1000};
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_MAX_SIDE = 2048;
export const MAX_SPOTS_PER_BOX = 1000;

/** A new spot this close to a published one is probably the same place. */
export const NEARBY_METRES = 30;

const ACTIONS = {
  edit: {from: ['draft', 'withdrawn'], to: 'draft'},
  submit: {from: ['draft'], to: 'pending'},
  withdraw: {from: ['pending'], to: 'withdrawn'},
  approve: {from: ['pending'], to: 'approved'},
  reject: {from: ['pending'], to: 'rejected'},
  hide: {from: ['approved'], to: 'hidden'},
  unhide: {from: ['hidden'], to: 'approved'},
  copy: {from: ['rejected'], to: null},
  remove: {from: ['draft', 'withdrawn', 'rejected'], to: null},
};

export const canDo = (status, action) => ACTIONS[action].from.includes(status);

/** The status that an action leads to, or null where it is not allowed. */
export const nextStatus = (status, action) => (canDo(status, action) ? ACTIONS[action].to : null);

/** Where the API serves a photo, to be put after its base address. */
export const photoPath = (id, {thumb = false} = {}) => `/photos/${id}${thumb ? '/thumb' : ''}`;
