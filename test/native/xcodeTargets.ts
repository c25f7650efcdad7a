import {
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import path from 'node:path';
import { projectRoot } from './projectFiles';

const project = XcodeProject.open(
  path.join(projectRoot, 'ios/Clasp.xcodeproj/project.pbxproj'),
);

function getFilePaths(
  phase: PBXSourcesBuildPhase | PBXResourcesBuildPhase | null,
) {
  return (phase?.props.files ?? []).map(({ props: { fileRef } }) =>
    path
      .relative(projectRoot, fileRef?.getRealPath() ?? '')
      .replaceAll(path.sep, '/'),
  );
}

function describeTarget(target: PBXNativeTarget) {
  const { name, buildConfigurationList } = target.props;
  return {
    name,
    sourcePaths: getFilePaths(target.getBuildPhase(PBXSourcesBuildPhase)),
    resourcePaths: getFilePaths(target.getBuildPhase(PBXResourcesBuildPhase)),
    configurations: buildConfigurationList.props.buildConfigurations.map(
      ({ props }) => ({
        name: props.name,
        settings: props.buildSettings,
      }),
    ),
  };
}

/** Every target in the Xcode project, with paths relative to the project root. */
export const xcodeTargets = project.rootObject.props.targets
  .filter(target => PBXNativeTarget.is(target))
  .map(describeTarget);
