import {useEffect, useRef} from 'react';

/** The WebView's stand-in: the same page in an iframe, over the same string messages. */
export function PageHost({page, label = page, onLoad, onMessage}) {
  const listener = useRef(null);
  useEffect(() => {
    listener.current = onMessage;
    return () => {
      listener.current = null;
    };
  }, [onMessage]);

  function connect({currentTarget: {contentWindow}}) {
    const post = text => contentWindow.postMessage(text, window.location.origin);
    // A channel makes the page's messages arrive later and in order, as they do on a phone.
    const {port1, port2} = new MessageChannel();
    port1.onmessage = ({data}) => listener.current?.(data);
    contentWindow.ReactNativeWebView = {postMessage: text => port2.postMessage(text)};
    onLoad(post);
    post(JSON.stringify({type: 'hello'}));
  }

  return (
    <iframe
      title={label}
      name={page}
      src={`/pages/${page}/index.html`}
      tabIndex={page === 'engine' ? -1 : undefined}
      onLoad={connect}
      style={{border: 0, flex: 1, minHeight: 0, width: '100%'}}
    />
  );
}
