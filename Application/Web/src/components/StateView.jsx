import './StateView.css';

/** Stands in for content that is empty, missing or failed. */
export default function StateView({Icon, tone = 'neutral', title, text, children}) {
  return (
    <div className="card state" role={tone === 'danger' ? 'alert' : undefined}>
      <Icon className={tone} aria-hidden />
      <strong>{title}</strong>
      <p className="muted">{text}</p>
      {children}
    </div>
  );
}
