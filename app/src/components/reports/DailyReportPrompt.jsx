const DailyReportPrompt = () => null;

export default DailyReportPrompt;
