// The control panel's building blocks.

import { useState, type ReactNode } from 'react';

interface CardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Card({ title, hint, children }: CardProps) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {hint && <p>{hint}</p>}
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface ActionButtonProps {
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** An error that it throws is shown under the button. */
  onPress: () => Promise<void> | void;
  children: ReactNode;
}

export function ActionButton(props: ActionButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string>();

  const handleClick = async () => {
    setErrorMessage(undefined);
    try {
      await props.onPress();
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
  };

  return (
    <div className="action">
      <button
        className={props.isPrimary ? 'primary' : undefined}
        disabled={props.isDisabled}
        onClick={() => void handleClick()}
      >
        {props.children}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
}
