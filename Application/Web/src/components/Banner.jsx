import {FaTriangleExclamation} from 'react-icons/fa6';

export default function Banner({tone = 'danger', children}) {
  return (
    <p className={`banner ${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      <FaTriangleExclamation aria-hidden />
      {children}
    </p>
  );
}
