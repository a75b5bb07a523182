import { runCommand } from '../support/runCommand';
import { writeClaimPage } from './writeClaimPage';

runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Name the folder to write: npx tsx tools/claimPage/main.ts FOLDER');
  writeClaimPage(folder, process.env);
  console.log(`Serve ${folder} at the root of the link origin.`);
});
