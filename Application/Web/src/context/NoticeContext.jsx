import {createContext, useContext, useEffect, useState} from 'react';
import {FaCircleCheck} from 'react-icons/fa6';

const SHOWN_MS = 6000;
const Notify = createContext(null);

/** Returns a function that shows a passing confirmation. */
export const useNotify = () => useContext(Notify);

export function NoticeProvider({children}) {
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <Notify value={text => setNotice({text})}>
      {children}
      <div role="status">
        {notice && (
          <p className="banner success floating">
            <FaCircleCheck aria-hidden />
            {notice.text}
          </p>
        )}
      </div>
    </Notify>
  );
}
