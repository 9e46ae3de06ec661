export default function PageHeading({kicker, title, children}) {
  return (
    <div className="row apart">
      <title>{`${title} · Kerbsight`}</title>
      <div>
        <p className="kicker">{kicker}</p>
        <h1>{title}</h1>
      </div>
      <div className="row">{children}</div>
    </div>
  );
}
