import { getSaturday } from '../fake-server';

const TIMES = ['26:41', '27:02', '26:55', '27:30', '27:18', '28:04', '27:49', '28:26'];

const STYLE = `body { margin: 16px; font: 13px/1.4 sans-serif; color: #222; background: #fff }
  table { width: 100%; border-collapse: collapse } a { color: inherit; pointer-events: none }
  th, td { padding: 8px 3px; border-bottom: 1px solid #ddd; text-align: left; font-size: 12px }`;

function renderRow(time: string, index: number): string {
  const date = getSaturday(index).split('-').reverse().join('/');
  const runNumber = 900 - index;
  return `<tr><td><a href="/kingston/results/">Kingston</a></td>
    <td><a href="/kingston/results/${runNumber}/">${date}</a></td>
    <td>${runNumber}</td><td>${80 + 7 * index}</td><td>${time}</td><td>${58 - index}.20%</td><td></td></tr>`;
}

/** A made-up history with the structure that the server's import parser expects. */
export function renderSampleResultsPage(athleteId: string): string {
  return `<!DOCTYPE html><html><head><meta charset="UTF-8"><style>${STYLE}</style></head><body><div>
    <h2>Robin SAMPLE (${athleteId})</h2><h3>${TIMES.length} parkruns total</h3>
    <p>A sample page: the preview never opens the real website.</p>
    <table id="results"><thead><tr><th>Event</th><th>Date</th><th>Run</th><th>Pos</th><th>Time</th>
    <th>Grade</th><th>PB</th></tr></thead><tbody>${TIMES.map(renderRow).join('')}</tbody></table>
    </div></body></html>`;
}
