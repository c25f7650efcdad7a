package com.claspvault.extensions.core

private const val CHROME_PACKAGE = "com.android.chrome"

fun testBrowserTrust() {
    val chrome = AppIdentity(CHROME_PACKAGE, TrustedBrowsers.fingerprintsByPackage.getValue(CHROME_PACKAGE))

    test("a trusted browser's host is a website") {
        assertEquals(FillTarget.Website("example.com"), resolveFillTarget(chrome, "example.com"))
    }

    test("a trusted browser's own fields get no offer") {
        assertEquals(null, resolveFillTarget(chrome, null))
    }

    test("a browser's package with another certificate is only an app") {
        val app = chrome.copy(fingerprints = setOf(computeFingerprint(byteArrayOf(1))))
        assertEquals(FillTarget.App(app, "example.com"), resolveFillTarget(app, "example.com"))
    }

    test("a browser's certificate on another package is only an app") {
        val app = chrome.copy(packageName = "org.mozilla.firefox")
        assertEquals(FillTarget.App(app, "example.com"), resolveFillTarget(app, "example.com"))
    }

    test("a browser stays trusted after a key rotation") {
        assertEquals(true, TrustedBrowsers.isTrusted(chrome.copy(fingerprints = chrome.fingerprints + computeFingerprint(byteArrayOf(1)))))
    }

    test("a fingerprint is the SHA-256 of the certificate") {
        // The "abc" example of FIPS 180.
        val expected = "BA:78:16:BF:8F:01:CF:EA:41:41:40:DE:5D:AE:22:23:B0:03:61:A3:96:17:7A:9C:B4:10:FF:61:F2:00:15:AD"
        assertEquals(expected, computeFingerprint("abc".toByteArray()))
    }

    test("every listed fingerprint has the computed format") {
        val format = Regex("([0-9A-F]{2}:){31}[0-9A-F]{2}")
        val fingerprints = TrustedBrowsers.fingerprintsByPackage.values.flatten()
        assertEquals(emptyList(), fingerprints.filterNot(format::matches))
    }
}
