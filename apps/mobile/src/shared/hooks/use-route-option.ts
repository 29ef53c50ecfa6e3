import { router, useLocalSearchParams } from "expo-router";

/** Holds a choice in the route parameter `name`, which a link can set. It defaults to the first. */
export function useRouteOption<Option extends string>(
  name: string,
  options: readonly [Option, ...Option[]],
): [option: Option, selectOption: (option: Option) => void] {
  const value = useLocalSearchParams()[name];
  return [
    options.find((option) => option === value) ?? options[0],
    (option) => router.setParams({ [name]: option }),
  ];
}
