package com.claspvault.extensions.core

fun testWidgetGeometry(fixtures: Fixtures) {
    fun getCard(id: String) = fixtures.widgets.bankCards.single { it.id == id }

    test("a last-4 card draws its masked number") {
        assertEquals(listOf("•••• 4242"), getNumberLines(getCard("last4"), isOnLockScreen = false, maxLineCount = 2))
    }

    test("a wide widget draws the full number on one line") {
        assertEquals(listOf("4242 4242 4242 4242"), getNumberLines(getCard("full"), isOnLockScreen = false, maxLineCount = 1))
    }

    test("a square widget breaks the full number between groups") {
        assertEquals(listOf("4242 4242", "4242 4242"), getNumberLines(getCard("full"), isOnLockScreen = false, maxLineCount = 2))
    }

    test("a lock screen never gets the full number") {
        assertEquals(listOf("•••• 4242"), getNumberLines(getCard("full"), isOnLockScreen = true, maxLineCount = 1))
    }

    test("a linear barcode's modules depend only on the width") {
        assertEquals(3, computeModuleSize(listOf("1".repeat(100)), width = 399, height = 1))
    }

    test("a matrix barcode fits its shorter side") {
        assertEquals(4, computeModuleSize(List(25) { "1".repeat(25) }, width = 400, height = 110))
    }

    test("a barcode with less than 2 pixels per module is not drawn") {
        assertEquals(null, computeModuleSize(listOf("1".repeat(100)), width = 199, height = 100))
    }

    test("all 12 formats fit a 4 by 2 widget on a 1080-pixel screen") {
        assertEquals(12, fixtures.widgets.barcodeCards.count { computeModuleSize(it.modules, width = 800, height = 300) != null })
    }
}
