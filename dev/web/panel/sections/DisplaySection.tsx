import {Smartphone} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {bindCondition, ChoiceRow, PanelSection} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const DisplaySection = observer(function DisplaySection({
  phone,
}: SectionProps): ReactElement {
  return (
    <PanelSection icon={Smartphone} title="Display">
      <ChoiceRow
        label="Size"
        options={[
          ['small', 'Small'],
          ['regular', 'Regular'],
          ['large', 'Large'],
        ]}
        {...bindCondition(phone, 'screenSize')}
      />
      <ChoiceRow
        label="Rotation"
        options={[
          [false, 'Portrait'],
          [true, 'Landscape'],
        ]}
        {...bindCondition(phone, 'isLandscape')}
      />
      <ChoiceRow
        label="Theme"
        options={[
          ['dark', 'Dark'],
          ['light', 'Light'],
        ]}
        {...bindCondition(phone, 'theme')}
      />
      <ChoiceRow
        label="Language"
        options={[
          ['en-US', 'English'],
          ['pt-BR', 'Português'],
        ]}
        {...bindCondition(phone, 'locale')}
      />
      <ChoiceRow
        label="Text size"
        options={[
          [1, '100%'],
          [1.5, '150%'],
          [2, '200%'],
        ]}
        {...bindCondition(phone, 'textScale')}
      />
    </PanelSection>
  );
});
