import {
  PBXCopyFilesBuildPhase,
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
  const { name, buildConfigurationList, buildPhases, dependencies } =
    target.props;
  const embedPhase = target.getBuildPhase(PBXCopyFilesBuildPhase);
  return {
    name,
    buildPhaseNames: buildPhases.map(phase => phase.getDisplayName()),
    dependencyNames: dependencies.map(({ props }) => props.target.props.name),
    embeddedProducts: (embedPhase?.props.files ?? []).map(
      ({ props }) => props.fileRef?.props.path,
    ),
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

export function getXcodeTarget(name: string) {
  const target = xcodeTargets.find(candidate => candidate.name === name);
  if (!target) {
    throw new Error(`the Xcode project has no target with name ${name}`);
  }
  return target;
}
