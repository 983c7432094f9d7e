// Runs the steps of a phone release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const platforms = ['android', 'ios'];
const bytesPerMegabyte = 1_000_000;
const maxBytecodeBytes = 7 * bytesPerMegabyte;
const hermescByHost = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectRoot = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectRoot, 'build', 'phone');

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(args) {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / bytesPerMegabyte).toFixed(2)} MB`;
}

function createBundle(platform) {
  const platformDirectory = path.join(outputDirectory, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${platformDirectory}`,
  ]);
  return bundlePath;
}

function checkSourceMap(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative(projectRoot, source));
  // Without this, a change of Metro's path format would make the next check pass for any bundle.
  if (!modulePaths.includes('index.js')) {
    throw new Error(
      `${sourceMapPath} does not list index.js under ${projectRoot}.`,
    );
  }
  const devModulePaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(`dev${path.sep}`),
  );
  if (devModulePaths.length > 0) {
    throw new Error(
      `${sourceMapPath} contains dev modules: ${devModulePaths.join(', ')}.`,
    );
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(
      projectRoot,
      'node_modules/hermes-compiler/hermesc',
      hermescByHost[process.platform],
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return bytecodePath;
}

function checkBundle(platform) {
  const bundlePath = createBundle(platform);
  checkSourceMap(`${bundlePath}.map`);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: JavaScript ${formatMegabytes(bundleBytes)}, ` +
      `Hermes bytecode ${formatMegabytes(bytecodeBytes)} ` +
      `(limit ${formatMegabytes(maxBytecodeBytes)})`,
  );
  if (bytecodeBytes > maxBytecodeBytes) {
    throw new Error(
      `${platform} bytecode is ${bytecodeBytes} bytes, expected at most ${maxBytecodeBytes}.`,
    );
  }
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative(['config']));
  for (const platform of platforms) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project.`);
    }
    const libraries = Object.values(dependencies).filter(
      library => library.platforms[platform],
    );
    console.log(`${platform}: ${libraries.length} autolinked libraries`);
  }
}

// `verify` exits with 0 even when it finds duplicates.
function checkDuplicateModules(platform) {
  const { duplicates } = JSON.parse(
    runCommand(process.execPath, [
      'node_modules/expo/bin/autolinking',
      'verify',
      '--json',
      `--platform=${platform}`,
    ]),
  );
  if (duplicates.length > 0) {
    const names = duplicates.map(duplicate => duplicate.name).join(', ');
    throw new Error(`${platform} has duplicate native modules: ${names}.`);
  }
}

function checkCodegen() {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
  console.log('codegen: generated the native interfaces');
}

rmSync(outputDirectory, { recursive: true, force: true });
checkAutolinking();
checkCodegen();
for (const platform of platforms) {
  checkDuplicateModules(platform);
  checkBundle(platform);
}
