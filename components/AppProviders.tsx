import type { PropsWithChildren, ReactElement } from 'react';

import { AlignProvider } from '@/context/align';
import { DraftProvider } from '@/context/draft';
import { DraftTerrainLoader } from '@/context/DraftTerrainLoader';
import { LinksProvider } from '@/context/links';
import { LinkTerrainProvider } from '@/context/linkTerrain';
import { RadiosProvider } from '@/context/radios';
import { SessionProvider } from '@/context/session';
import { SettingsProvider } from '@/context/settings';
import { SheetsProvider } from '@/context/sheets';
import { SyncProvider } from '@/context/sync';
import { TerrainQueriesProvider } from '@/context/terrainQueries';
import { ThemeProvider } from '@/context/theme';

/** The app's state. `children` render once everything stored on the device is loaded. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <SettingsProvider>
      <ThemeProvider>
        <LinksProvider>
          <SessionProvider>
            <SyncProvider>
              <RadiosProvider>
                <TerrainQueriesProvider>
                  <LinkTerrainProvider>
                    <DraftProvider>
                      <DraftTerrainLoader />
                      <AlignProvider>
                        <SheetsProvider>{children}</SheetsProvider>
                      </AlignProvider>
                    </DraftProvider>
                  </LinkTerrainProvider>
                </TerrainQueriesProvider>
              </RadiosProvider>
            </SyncProvider>
          </SessionProvider>
        </LinksProvider>
      </ThemeProvider>
    </SettingsProvider>
  );
}
