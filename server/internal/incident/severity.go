package incident

var severityNames = [SeverityCount]string{"Not classified", "Information", "Warning", "Average", "High", "Disaster"}

// GetSeverityName returns the name that users see for a severity from 0 to 5.
func GetSeverityName(severity int) string {
	return severityNames[severity]
}
