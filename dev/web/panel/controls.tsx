import type {LucideIcon} from 'lucide-react';
import type {ReactElement, ReactNode} from 'react';

import type {PhoneConditions} from '../phoneConditions';
import type {PhoneHandle} from './PhoneHandle';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceProps<Value> extends ControlProps<Value> {
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
}

interface SliderProps extends ControlProps<number> {
  min: number;
  max: number;
  step?: number;
  unit: string;
}

interface ActionButtonProps {
  icon?: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onClick: () => unknown;
}

interface PanelSectionProps {
  icon: LucideIcon;
  title: string;
  /** A live reading beside the title. */
  status?: string | null;
  children: ReactNode;
}

/** The `value` and `onChange` props that tie a control to a condition. Call it in an `observer`. */
export function bindCondition<Name extends keyof PhoneConditions>(
  {conditions}: PhoneHandle,
  name: Name,
): Omit<ControlProps<PhoneConditions[Name]>, 'label'> {
  return {
    value: conditions.values[name],
    onChange: value => conditions.updateConditions({[name]: value}),
  };
}

export function PanelSection({
  icon: Icon,
  title,
  status,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>
        <Icon size={16} />
        {title}
        <output>{status}</output>
      </h2>
      {children}
    </section>
  );
}

export function SegmentedChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {options.map(([optionValue, optionLabel]) => (
        <button
          key={optionLabel}
          role="radio"
          aria-checked={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}

export function ChoiceRow<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row">
      <span>{props.label}</span>
      <SegmentedChoice {...props} />
    </div>
  );
}

export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      <select
        value={options.find(([optionValue]) => optionValue === value)?.[1]}
        onChange={({target}) => {
          const option = options[target.selectedIndex];
          if (option) {
            onChange(option[0]);
          }
        }}
      >
        {options.map(([, optionLabel]) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function SwitchRow({label, value, onChange}: ControlProps<boolean>): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({target}) => onChange(target.checked)}
      />
    </label>
  );
}

export function SliderRow({label, value, onChange, unit, ...range}: SliderProps): ReactElement {
  return (
    <div className="row">
      <span>{label}</span>
      <input
        type="range"
        aria-label={label}
        {...range}
        value={value}
        onChange={({target}) => onChange(target.valueAsNumber)}
      />
      <output>
        {value} {unit}
      </output>
    </div>
  );
}

export function ActionRow({children}: {children: ReactNode}): ReactElement {
  return <div className="actions">{children}</div>;
}

export function ActionButton({
  icon: Icon,
  label,
  isDisabled,
  onClick,
}: ActionButtonProps): ReactElement {
  return (
    <button className="action" disabled={isDisabled} onClick={() => onClick()}>
      {Icon && <Icon size={14} />}
      {label}
    </button>
  );
}
