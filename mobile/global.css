@tailwind base;
@tailwind utilities;

/* Tailwind's pale default would otherwise win over each input's placeholderTextColor. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}
