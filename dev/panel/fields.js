// The panel's inputs. Each edits the value `name` of a `store` made by createControls.

export function Group({title, children}) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Toggle({store: useValues, name, label}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useValues()[name]}
        onChange={event => useValues.setState({[name]: event.target.checked})}
      />
    </label>
  );
}

export function Amount({store: useValues, name, label, ...range}) {
  return (
    <label>
      {label}
      <input
        type="number"
        {...range}
        value={useValues()[name]}
        onChange={event => useValues.setState({[name]: Number(event.target.value)})}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function Choice({store: useValues, name, label, options}) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={useValues()[name]}
        onChange={event => useValues.setState({[name]: event.target.value})}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A one-off event: it adds one to the value, for a stand-in to see through watchControl. */
export function Trigger({store, name, label}) {
  return (
    <button type="button" onClick={() => store.setState(values => ({[name]: values[name] + 1}))}>
      {label}
    </button>
  );
}
