package harness

import (
	"bytes"
	"fmt"
	"strings"
)

// BuildInvoicePDF returns an invoice of A$180.00 (GST A$5.00) from Wattle Dairy Pty Ltd, ABN 31 487 817 432,
// due on 4 March 2027 and payable to BSB 062-184, account 00218776. extraLines follow the bank details.
func BuildInvoicePDF(invoiceNumber string, extraLines ...string) []byte {
	return BuildTextPDF(append([]string{
		"Wattle Dairy Pty Ltd",
		"ABN 31 487 817 432",
		"",
		"TAX INVOICE",
		"Invoice number: " + invoiceNumber,
		"Invoice date: 04/01/2027",
		"Due date: 04/03/2027",
		"",
		"Bill to: " + BusinessName,
		"",
		"Subtotal: $175.00",
		"GST: $5.00",
		"Total due: $180.00",
		"",
		"Pay by bank transfer",
		"Account name: Wattle Dairy Pty Ltd",
		"BSB: 062-184",
		"Account number: 00218776",
	}, extraLines...)...)
}

// BuildTextPDF returns a one-page A4 PDF with the given lines of ASCII text.
func BuildTextPDF(lines ...string) []byte {
	escaper := strings.NewReplacer(`\`, `\\`, "(", `\(`, ")", `\)`)
	var text strings.Builder
	for _, line := range lines {
		fmt.Fprintf(&text, "(%s) '\n", escaper.Replace(line))
	}
	stream := "BT /F1 12 Tf 20 TL 60 800 Td\n" + text.String() + "ET"
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(stream), stream),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}

	// The second line's high bytes mark the file as binary, as real PDFs do.
	document := bytes.NewBufferString("%PDF-1.4\n%\xe2\xe3\xcf\xd3\n")
	var crossReferences strings.Builder
	for index, object := range objects {
		fmt.Fprintf(&crossReferences, "%010d 00000 n \n", document.Len())
		fmt.Fprintf(document, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(document, "xref\n0 %[1]d\n0000000000 65535 f \n%[2]strailer\n<< /Size %[1]d /Root 1 0 R >>\nstartxref\n%[3]d\n%%%%EOF\n",
		len(objects)+1, crossReferences.String(), document.Len())
	return document.Bytes()
}
