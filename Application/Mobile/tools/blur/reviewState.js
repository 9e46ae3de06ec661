// The review editor's tracks and their undo history, as a reducer.

const UNDO_STEPS = 100;

export const startReview = tracks => ({tracks, past: [], gesture: null});

/** Edits that carry the same `gesture`, one after another, are undone as one. */
function edited(state, tracks, gesture = null) {
  const continues = gesture !== null && gesture === state.gesture;
  return {
    tracks,
    gesture,
    past: continues ? state.past : [...state.past, state.tracks].slice(-UNDO_STEPS),
  };
}

/** Changes every step of the history alike: what the engine finds is not the user's to undo. */
const throughout = (state, change) => ({
  ...state,
  tracks: change(state.tracks),
  past: state.past.map(change),
});

export function reviewReducer(state, action) {
  const {tracks, past} = state;
  switch (action.type) {
    case 'add':
      return edited(state, [action.track, ...tracks]);
    case 'replace':
      return edited(
        state,
        tracks.map(track => (track.id === action.track.id ? action.track : track)),
        action.gesture,
      );
    case 'remove':
      return edited(
        state,
        tracks.filter(track => track.id !== action.id),
      );
    case 'undo':
      return past.length
        ? {tracks: past[past.length - 1], past: past.slice(0, -1), gesture: null}
        : state;
    case 'found':
      return throughout(state, step => [...action.tracks, ...step]);
    case 'followed': {
      const followed = {...action.track, samples: action.samples, unfollowed: false};
      return throughout(state, step =>
        step.map(track => (track === action.track ? followed : track)),
      );
    }
    default:
      throw new Error(`Unknown edit: ${action.type}`);
  }
}
