package com.claspvault.extensions.core

private val KEY = ByteArray(32) { it.toByte() }
private val BANK_IDENTITY = AppIdentity("com.example.bank", setOf("AA"))
private val BANK_APP = FillTarget.App(BANK_IDENTITY, claimedHost = null)

/** Links "login-1" to the bank app, then reads the stored form back. */
private fun createStoredLinks(): AppLinks {
    val links = AppLinks(KEY, null)
    links.addLink(BANK_APP, "login-1")
    return AppLinks(KEY, links.encode())
}

private fun isLinkedTo(identity: AppIdentity) = createStoredLinks().isLinked(FillTarget.App(identity, null), "login-1")

fun testAppLinks() {
    test("a stored link offers its login to its app") {
        assertEquals(true, isLinkedTo(BANK_IDENTITY))
    }

    test("a link offers no other login") {
        assertEquals(false, createStoredLinks().isLinked(BANK_APP, "login-2"))
    }

    test("a link does not cover another package") {
        assertEquals(false, isLinkedTo(BANK_IDENTITY.copy(packageName = "com.example.game")))
    }

    test("a link does not cover the package under another certificate") {
        assertEquals(false, isLinkedTo(BANK_IDENTITY.copy(fingerprints = setOf("BB"))))
    }

    test("a link survives a key rotation") {
        assertEquals(true, isLinkedTo(BANK_IDENTITY.copy(fingerprints = setOf("AA", "BB"))))
    }

    test("a link does not cover a page that the app opens") {
        assertEquals(false, createStoredLinks().isLinked(BANK_APP.copy(claimedHost = "ads.example"), "login-1"))
    }

    test("a removed link offers nothing") {
        val links = createStoredLinks()
        links.removeLink(BANK_APP, "login-1")
        assertEquals(false, links.isLinked(BANK_APP, "login-1"))
    }

    test("the stored form does not name the app") {
        assertEquals(false, BANK_IDENTITY.packageName in createStoredLinks().encode().decodeToString())
    }
}
