// Package simulation holds a test that runs orders concurrently through the API with random PayPal
// faults, repeated requests and refunds, and then compares the database with the fake PayPal's
// ledger. The seed fixes each order's script; the interleaving differs from run to run.
//
//	go test ./dev/simulation -v -timeout 1h -orders 10000 -seed 7
package simulation
