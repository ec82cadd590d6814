import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import {
  categoriesSchema,
  createSingleLineSchema,
  createTagsSchema,
  regionSchema,
} from '@/domain/field-schemas';
import { krwTextSchema } from '@/domain/typed-number-schemas';
import { renderComponent } from '@/tests/support/render-component';

import { MultiCategoryField } from './CategoryField';
import { FormScrollView } from './FormScrollView';
import { MoneyField } from './MoneyField';
import { RegionField } from './RegionField';
import { TagField } from './TagField';
import { TextField } from './TextField';

const schema = z.object({
  title: createSingleLineSchema(5),
  budget: krwTextSchema,
  brands: createTagsSchema(20),
  categories: categoriesSchema,
  region: regionSchema.nullable(),
});

function SampleForm({ onSubmit }: { onSubmit: (values: z.output<typeof schema>) => void }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', budget: '', brands: [], categories: [], region: null },
  });
  const submitForm = handleSubmit((values) => {
    onSubmit(values);
  });
  return (
    <FormScrollView control={control}>
      <TextField control={control} name="title" label="Title" lengthLimit={5} />
      <MoneyField control={control} name="budget" label="Budget" />
      <TagField control={control} name="brands" label="Brands" />
      <MultiCategoryField
        control={control}
        name="categories"
        label="Materials"
        categories={['tile', 'stone']}
      />
      <RegionField control={control} name="region" label="Region" />
      <Button label="Submit" onPress={() => void submitForm()} />
      <Button
        label="Reset"
        onPress={() => {
          reset();
        }}
      />
    </FormScrollView>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  await renderComponent(<SampleForm onSubmit={onSubmit} />);
  return onSubmit;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('TextField keeps text over the limit and names the limit', async () => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText('Title'), 'Seongsu');

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 5 characters');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seongsu');
});

test('MoneyField shows the parsed amount', async () => {
  await renderForm();

  await userEvent.paste(screen.getByLabelText('Budget'), '3천만');

  expect(screen.getByText('₩30,000,000')).toBeOnTheScreen();
});

test('TagField submits text that was typed but not added', async () => {
  const onSubmit = await renderForm();
  await userEvent.type(screen.getByLabelText('Brands'), 'Doldam', { skipBlur: true });

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ brands: ['Doldam'] }));
});

test.each([
  ['Doldam, Haneul,Onggi', ['Doldam', 'Haneul', 'Onggi']],
  ['Slab 1,200, Slab 600', ['Slab 1,200', 'Slab 600']],
])('TagField splits %j into the tags %j', async (text, brands) => {
  const onSubmit = await renderForm();
  await userEvent.type(screen.getByLabelText('Brands'), text);

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ brands }));
});

test('TagField adds a repeated tag once', async () => {
  await renderForm();
  await userEvent.type(screen.getByLabelText('Brands'), 'Doldam', { submitEditing: true });

  await userEvent.type(screen.getByLabelText('Brands'), ' doldam', { submitEditing: true });

  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
});

test('TagField drops typed text when the form is reset', async () => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText('Brands'), 'Doldam');

  await pressButton('Reset');

  expect(screen.getByLabelText('Brands')).toHaveDisplayValue('');
});

test('MultiCategoryField removes a category on its second press', async () => {
  const onSubmit = await renderForm();
  for (const name of ['Tile', 'Stone', 'Tile']) await userEvent.press(screen.getByRole('checkbox', { name }));

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ categories: ['stone'] }));
});

test('RegionField submits the region chosen in its sheet', async () => {
  const onSubmit = await renderForm();
  await pressButton('Region');
  await userEvent.press(screen.getByRole('radio', { name: 'Busan' }));

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ region: 'busan' }));
});
