import {createGimbalController, STOPPED} from '@kerbsight/engine/live/gimbalController.js';
import {createStore} from 'zustand';
import {useGimbalSettings} from './liveSettings';

const STEER_MS = 50;

const nowSec = () => Date.now() / 1000;

/**
 * Follows a target with the gimbal. In its `store`, `link` is unsupported, searching, connected,
 * disconnected or failed; `picture` is the latest {width, height, boxes}, and `targetBox` one of those.
 */
export function createGimbalFollow({gimbal, detector}) {
  const controller = createGimbalController();
  const store = createStore(() => ({
    link: 'searching',
    name: null,
    following: false,
    isLost: true,
    picture: null,
    targetBox: null,
  }));
  // Null after a refusal, when nothing says what the motors are doing.
  let sent = STOPPED;
  let timer;
  let stopWatching;

  function send(speed) {
    if (speed.pan === sent?.pan && speed.tilt === sent.tilt) return;
    sent = speed;
    gimbal.setVelocity(speed).catch(() => {
      sent = null;
      if (store.getState().link === 'connected') onLink({state: 'failed'});
    });
  }

  function steer() {
    send(controller.steer(nowSec(), useGimbalSettings.getState()));
    const isLost = controller.isLost(nowSec());
    if (isLost !== store.getState().isLost) store.setState({isLost});
  }

  function stop() {
    clearInterval(timer);
    controller.halt(nowSec());
    store.setState({following: false});
    send(STOPPED);
  }

  function onLink({state, name = null}) {
    const hadLink = ['connected', 'disconnected'].includes(store.getState().link);
    store.setState({link: state === 'searching' && hadLink ? 'disconnected' : state, name});
    if (state !== 'connected' || !store.getState().following) stop();
  }

  const show = picture =>
    store.setState({
      picture,
      targetBox: controller.targetBox(),
      isLost: controller.isLost(nowSec()),
    });

  return {
    store,
    stop,

    /** Looks for a gimbal, afresh if it was looking already. */
    search() {
      stopWatching?.();
      store.setState({link: 'searching', name: null});
      stopWatching = gimbal.watch(onLink);
    },

    close() {
      stop();
      stopWatching?.();
      stopWatching = null;
      show(null);
    },

    start() {
      const {link, following} = store.getState();
      if (link !== 'connected' || following) return;
      if (controller.isLost(nowSec())) controller.forget();
      timer = setInterval(steer, STEER_MS);
      store.setState({following: true});
    },

    async analyse({uri, at}, signal) {
      const {kind} = useGimbalSettings.getState();
      const picture = await detector.findTargets(uri, {kind}, {signal});
      if (kind !== useGimbalSettings.getState().kind) return;
      controller.see({...picture, sec: at / 1000}, nowSec());
      show(picture);
    },

    choose(box) {
      controller.choose(box);
      show(store.getState().picture);
    },

    setKind(kind) {
      useGimbalSettings.setState({kind});
      controller.forget();
      show(null);
    },
  };
}
