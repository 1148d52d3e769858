import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import nativeTexts from './native-texts.json';

const SOURCE_FILE_NAME = 'SipdexShortcuts.swift';

/** Adds the App Intents and their Siri phrases to the app target. */
const withIosShortcuts: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const project = mod.modResults;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const filepath = path.join(projectName, SOURCE_FILE_NAME);
    copyFileSync(
      path.join(projectRoot, 'targets/intents', SOURCE_FILE_NAME),
      path.join(platformProjectRoot, filepath),
    );
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ filepath, groupName: projectName, project });

    for (const [language, { siriPhrases }] of Object.entries(nativeTexts)) {
      project.addKnownRegion(language);
      await IOSConfig.Locales.writeStringsFile({
        localesMap: { [language]: siriPhrases },
        supportingDirectory: path.join(platformProjectRoot, projectName, 'Supporting'),
        fileName: 'AppShortcuts.strings',
        projectName,
        project,
      });
    }
    return mod;
  });

export default withIosShortcuts;
