import { allowanceOf } from '@crews/core';
import { useEffect, useEffectEvent } from 'react';
import { PLAN } from '../../commands/plan';
import { changeSettings, SETTINGS } from '../../commands/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { FREE_THEME, themeInForce, type ThemeName } from '../../ui/themes';

/** Choosing a theme stores it with Pro. Without, it is tried for as long as the preview is open. */
export function useThemePreview() {
  const { store, pro } = usePhone();
  const { triedTheme } = pro;
  const attempt = useAttempt();
  const plan = useSlot(PLAN);
  const { theme } = useSlot(SETTINGS);
  const tried = useWatched(triedTheme);
  const allowed = allowanceOf(plan).themes;

  async function choose(name: ThemeName) {
    if (!allowed) return triedTheme.set(name === FREE_THEME ? null : name);
    await attempt(() => changeSettings(store, { theme: name }));
    triedTheme.set(null);
  }

  useEffect(() => {
    // A trial that is already on belongs to the preview beneath this one.
    if (triedTheme.get() === null) return () => triedTheme.set(null);
  }, [triedTheme]);

  // Whoever gets Pro while trying a theme keeps it.
  const keep = useEffectEvent(choose);
  useEffect(() => {
    if (allowed && tried) void keep(tried);
  }, [allowed, tried]);

  return {
    allowed,
    tried,
    stored: themeInForce(theme, 'pro'),
    shown: tried ?? themeInForce(theme, plan),
    choose,
  };
}
