<?xml version="1.0" encoding="utf-8"?>
<!-- A home server is reached by http://192.168.x.x, and this file cannot name a range of addresses. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
